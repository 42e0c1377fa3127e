import { combineQueries, combineQueriesIfEmpty, type QueryState } from './queryState';

function buildQuery(fields: Partial<QueryState<number[]>>): QueryState<number[]> {
  return { data: undefined, error: null, fetchStatus: 'idle', refetch: jest.fn(), ...fields };
}

it('returns the error of a dependency without data', () => {
  const error = new Error('Request failed');

  const combinedQuery = combineQueries(buildQuery({ data: [1] }), buildQuery({ error }));

  expect(combinedQuery).toMatchObject({ data: undefined, error });
});

it('refetches every query without data', () => {
  const [query, dependency] = [buildQuery({}), buildQuery({})];

  combineQueries(query, dependency).refetch();

  expect(query.refetch).toHaveBeenCalled();
  expect(dependency.refetch).toHaveBeenCalled();
});

it.each([
  { data: [1], expectedData: [1] },
  { data: [], expectedData: undefined },
])('returns $expectedData for $data while the secondary query loads', ({ data, expectedData }) => {
  expect(combineQueriesIfEmpty(buildQuery({ data }), buildQuery({})).data).toEqual(expectedData);
});
