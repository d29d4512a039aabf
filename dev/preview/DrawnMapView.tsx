export function DrawnMapView(): null {
  return null;
}
