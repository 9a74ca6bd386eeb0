import { Client } from 'pg';
import { workerData } from 'piscina';
import { SECOND } from '../../../shared/durations';
import { RECOMMENDATION_COUNT } from '../../../shared/limits';
import type { PickedPerfume } from '../model/evidence';
import type { Member } from '../model/inputs';
import type { Model } from '../model/model';
import { findNearestPerfumes, sharedNotes } from '../model/nearest';
import { pickPerfumes } from '../model/pick';
import { similarPerfumes } from '../model/similar';
import { buildTaste } from '../model/taste';
import { readServingModel } from '../training/model-store';

// The entry of the thread that holds the model. `ServingModel.ask` calls these exports.

const SILENCE_LIMIT = 30 * SECOND;

export interface PickRequest {
  member: Member;
  candidateIds: string[];
  /** The picks that stay, when only some of a set are replaced. */
  kept: PickedPerfume[];
}

let loaded: Model | undefined;

async function load(): Promise<Model> {
  if (!loaded) {
    const client = new Client({
      connectionString: workerData,
      connectionTimeoutMillis: SILENCE_LIMIT,
      query_timeout: SILENCE_LIMIT,
    });
    await client.connect();
    loaded = await readServingModel(client).finally(() => client.end());
  }
  return loaded;
}

export async function warmUp(): Promise<void> {
  await load();
}

export async function nearest(member: Member) {
  const model = await load();
  const taste = buildTaste(model, member);
  const candidateIds = findNearestPerfumes(model, taste);
  const closest = candidateIds
    .slice(0, RECOMMENDATION_COUNT)
    .map(perfumeId => ({ perfumeId, noteIds: sharedNotes(model, taste, perfumeId) }));
  return { candidateIds, closest };
}

export async function pick({ member, candidateIds, kept }: PickRequest) {
  const model = await load();
  return pickPerfumes(model, buildTaste(model, member), candidateIds, kept);
}

export async function similar(perfumeId: string) {
  return similarPerfumes(await load(), perfumeId);
}
