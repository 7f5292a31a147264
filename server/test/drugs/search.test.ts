import { describe, expect, it } from 'vitest';
import { MAX_ENTRY_NAME_LENGTH } from '@domain/entries';
import { INSULINS } from '@domain/insulinList';
import { createUser } from '../factories/users';
import { getError, sendRequest } from '../support/requests';

async function searchDrugs(query: string) {
  return sendRequest(await createUser(), 'get', `/drugs?${query}`);
}

describe('GET /drugs', () => {
  it('returns the name, brand, rxcui and action class of a match', async () => {
    expect((await searchDrugs('q=lantus')).body).toEqual({
      items: [{ name: 'Insulin glargine', brandName: 'Lantus', rxcui: '261551', actionClass: 'long' }],
    });
  });

  it('returns every insulin without q', async () => {
    expect((await searchDrugs('')).body).toHaveProperty('items.length', INSULINS.length);
  });

  it('returns an empty list without a match', async () => {
    expect((await searchDrugs('q=aspirin')).body).toEqual({ items: [] });
  });

  it.each([
    ['a repeated q', 'q=a&q=b'],
    ['q over the maximum length', `q=${'a'.repeat(MAX_ENTRY_NAME_LENGTH + 1)}`],
  ])('refuses %s', async (_title, query) => {
    expect(getError(await searchDrugs(query))).toEqual({ status: 400, code: 'invalid_request' });
  });
});
