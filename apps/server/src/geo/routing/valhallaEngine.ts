import { access } from 'node:fs/promises';

import type * as Valhalla from '@valhallajs/valhallajs';
import once from 'lodash/once.js';

import type { Database } from '../../database/database';
import type { Logger } from '../../logger';
import { findCurrentExtract, getExtractGraphDirectory } from '../extracts/currentExtract';
import { calculateMatrix } from './calculateMatrix';
import { calculateRoute } from './calculateRoute';
import { prepareDefaultGraph } from './defaultGraph';
import { limitValhallaCalls, type RoadGraph } from './roadGraph';
import type { RoutingEngine } from './routingEngine';
import valhallaConfig from './valhallaConfig.json';

const TILE_OPTIONS = { exclude_layers: ['nodes', 'shortcuts', 'access_restrictions'] };

interface ValhallaEngineOptions {
  database: Database;
  dataDirectory: string;
  logger: Logger;
}

// Actors are never released. The binding caches a graph reader per thread by the Actor's memory
// address, so a new Actor at a freed address would read the old graph.
const actorsByDirectory = new Map<string, Valhalla.Actor>();

function getActor(valhalla: typeof Valhalla, graphDirectory: string): Valhalla.Actor {
  const mjolnir = { ...valhallaConfig.mjolnir, tile_dir: graphDirectory };
  const actor =
    actorsByDirectory.get(graphDirectory) ?? new valhalla.Actor({ ...valhallaConfig, mjolnir });
  actorsByDirectory.set(graphDirectory, actor);

  return actor;
}

/** Creates an engine that loads Valhalla and its graphs on first use. */
export function createValhallaEngine(options: ValhallaEngineOptions): RoutingEngine {
  const { database, dataDirectory, logger } = options;
  let defaultGraphDirectory: Promise<string> | undefined;

  const loadValhalla = once(() =>
    import('@valhallajs/valhallajs').catch((error: unknown) => {
      logger.warn(error, 'Valhalla does not load on this platform, so every route is estimated');
      return null;
    }),
  );

  /** Reads the current extract on each call, which is how a running server notices an import. */
  async function findImportedGraph(): Promise<RoadGraph | null> {
    const extract = await findCurrentExtract(database);
    const valhalla = extract && (await loadValhalla());
    if (!valhalla) return null;

    const graphDirectory = getExtractGraphDirectory(dataDirectory, extract.id);
    try {
      await access(graphDirectory);
    } catch (error) {
      logger.warn(error, 'The imported road graph is missing from DATA_DIRECTORY: run geo:import');
      return null;
    }

    return { source: 'imported', actor: getActor(valhalla, graphDirectory) };
  }

  async function findDefaultGraph(): Promise<RoadGraph | null> {
    const valhalla = await loadValhalla();
    if (!valhalla) return null;

    try {
      defaultGraphDirectory ??= prepareDefaultGraph(dataDirectory);
      return { source: 'default_network', actor: getActor(valhalla, await defaultGraphDirectory) };
    } catch (error) {
      // The next call builds again, because a cause such as a full disk can pass.
      defaultGraphDirectory = undefined;
      throw error;
    }
  }

  async function listGraphs(): Promise<RoadGraph[]> {
    const graphs = await Promise.all([findImportedGraph(), findDefaultGraph()]);
    return graphs.filter((graph) => graph !== null);
  }

  return {
    calculateRoute: async (stops, truck) => calculateRoute(await listGraphs(), stops, truck),
    calculateMatrix: async (stops, truck) => calculateMatrix(await listGraphs(), stops, truck),
    async renderStreetTile(tile) {
      const graph = await findImportedGraph();
      if (!graph) return Buffer.alloc(0);

      return limitValhallaCalls(() => graph.actor.tile({ tile, tile_options: TILE_OPTIONS }));
    },
  };
}
