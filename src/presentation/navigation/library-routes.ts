export const LIBRARY_ROUTES = {};
