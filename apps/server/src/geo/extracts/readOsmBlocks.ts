import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';

import type { Coordinates } from '@tiedown/domain';
import floor from 'lodash/floor.js';
import { OSMTransform } from 'osm-pbf-parser-node';

export type OsmTags = Partial<Record<string, string>>;

export interface OsmNode extends Coordinates {
  type: 'node';
  id: number;
  tags?: OsmTags;
}

export interface OsmWay {
  type: 'way';
  refs: number[];
  tags?: OsmTags;
}

type OsmObject = OsmNode | OsmWay | { type?: 'relation' };

/** Streams a PBF file block by block. A block has about 8,000 objects, in order of id. */
export async function* readOsmBlocks(
  pbfPath: string,
  reportPercent?: (percent: number) => void,
): AsyncGenerator<{ nodes: OsmNode[]; ways: OsmWay[] }> {
  const { size } = await stat(pbfPath);
  const file = createReadStream(pbfPath);
  const parser = new OSMTransform();
  const readBlock = () => parser.read() as OsmObject[] | null;
  let reportedPercent = 0;

  for await (const bytes of file) {
    // Not piped: the parser throws on a malformed block, which would be uncaught inside a pipe.
    try {
      parser.write(bytes);
    } catch (error) {
      throw new Error(`Cannot read ${pbfPath} as a zlib-compressed PBF file: ${String(error)}`);
    }

    for (let block = readBlock(); block; block = readBlock()) {
      yield {
        nodes: block.filter((object) => object.type === 'node'),
        ways: block.filter((object) => object.type === 'way'),
      };
    }

    const percent = floor((100 * file.bytesRead) / size, -1);
    if (percent > reportedPercent) {
      reportedPercent = percent;
      reportPercent?.(percent);
    }
  }
}
