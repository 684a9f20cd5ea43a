export const requestsRoutes = [];
