interface ImageSize {
  width: number;
  height: number;
}

export interface ImageTile {
  /** The region of the source image, in its pixels. */
  crop: ImageSize & { originX: number; originY: number };
  outputSize: ImageSize;
}

const MAX_SIDE_PX = 2048;
/** Above the tallest phone screens (22:9), so that only a scrolling screenshot is cut. */
const MAX_UNCUT_ASPECT_RATIO = 2.6;
const TILE_ASPECT_RATIO = 2;
/** Several lines of text, so that a line cut by one tile's edge is whole in the next. */
const MIN_OVERLAP_RATIO = 0.15;

/** Plans the crops, from top to bottom, that keep text legible within `MAX_SIDE_PX`. */
export function planImageTiles({ width, height }: ImageSize): ImageTile[] {
  if (height <= Math.max(MAX_SIDE_PX, width * MAX_UNCUT_ASPECT_RATIO)) {
    return [createTile({ width, height }, 0)];
  }
  const maxTileHeight = Math.max(MAX_SIDE_PX, width * TILE_ASPECT_RATIO);
  const overlap = Math.ceil(maxTileHeight * MIN_OVERLAP_RATIO);
  const tileCount = Math.ceil((height - overlap) / (maxTileHeight - overlap));
  const tileHeight = Math.ceil((height - overlap) / tileCount) + overlap;
  const stride = (height - tileHeight) / (tileCount - 1);
  return Array.from({ length: tileCount }, (_, tileIndex) =>
    createTile({ width, height: tileHeight }, Math.round(tileIndex * stride)),
  );
}

function createTile({ width, height }: ImageSize, originY: number): ImageTile {
  const scale = Math.min(1, MAX_SIDE_PX / Math.max(width, height));
  const scaleSide = (side: number): number => Math.max(1, Math.round(side * scale));
  return {
    crop: { originX: 0, originY, width, height },
    outputSize: { width: scaleSide(width), height: scaleSide(height) },
  };
}
