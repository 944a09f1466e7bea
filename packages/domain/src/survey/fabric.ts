export const ELEMENT_TYPE_LABELS = {wall: 'Wall', roof: 'Roof', floor: 'Floor'} as const;
export type ElementType = keyof typeof ELEMENT_TYPE_LABELS;

/** A solid layer has `lambda`; a cavity has a fixed `resistance` in m²K/W. */
export interface FabricLayer {
  id: string;
  /** Ascending from the outside to the inside. */
  order: number;
  material: string;
  thicknessMm: number | null;
  lambda: number | null;
  resistance: number | null;
}

export interface FabricElement {
  id: string;
  element: ElementType;
  name: string;
  layers: FabricLayer[];
  /** Derived. Null while there is no layer or any layer is incomplete. */
  uValue: number | null;
}

/** Returns the layers from outside to inside. After a merge, array order can differ from `order`. */
export function sortLayers(layers: readonly FabricLayer[]): FabricLayer[] {
  return [...layers].sort((first, second) => first.order - second.order);
}
