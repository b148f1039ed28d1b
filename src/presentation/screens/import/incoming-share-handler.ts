export function IncomingShareHandler(): null {
  return null;
}
