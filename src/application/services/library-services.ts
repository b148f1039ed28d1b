export type LibraryServices = object;
