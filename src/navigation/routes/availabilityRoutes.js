export const availabilityRoutes = [];
