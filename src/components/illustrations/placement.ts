export interface ScenePartProps {
  x: number;
  y: number;
  scale?: number;
  color?: string;
}

export function getPlacementTransform({
  x,
  y,
  scale = 1,
}: ScenePartProps): string {
  return `translate(${x} ${y}) scale(${scale})`;
}
