export const myShiftsRoutes = [];
