import { trainedCurator } from '../../server/src/recommendations/curator';

export const fixedCurator = (ids: string[]) => ({
  pick: async () =>
    ids.map(perfumeId => ({ perfumeId, evidence: { kind: 'notes', noteIds: ['iris'] } })),
});

export const failingCurator = {
  pick: () => Promise.reject(new Error('The model is unreachable.')),
};

export const hangingCurator = { pick: () => new Promise(() => {}) };

/** The trained curator, which answers only after `release`. */
export function heldCurator() {
  let noteAsked, release;
  const asked = new Promise(resolve => (noteAsked = resolve));
  const released = new Promise(resolve => (release = resolve));
  return {
    asked,
    release,
    async pick(request, model) {
      noteAsked();
      await released;
      return trainedCurator.pick(request, model);
    },
  };
}
