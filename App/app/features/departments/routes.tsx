export type DepartmentsRoutes = Record<never, undefined>;

export const DEPARTMENTS_SCREENS = null;
