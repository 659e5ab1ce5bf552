import '../../../test/english';
import {QueryClient, useInfiniteQuery} from '@tanstack/react-query';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {Text} from '../basics/Text';
import {ListScreen} from './ListScreen';

const list = (items, query) => (
  <ListScreen
    items={items}
    keyOf={String}
    renderItem={row => <Text>Member {row}</Text>}
    sectionOf={row => (row < 2 ? 'Waiting' : 'Active')}
    query={query}
    empty={null}
  />
);

beforeEach(() => jest.useFakeTimers());

test('draws a screenful of 2,000 rows, with each title once', () => {
  render(list([...Array(2000).keys()], {}));
  expect(screen.getAllByText(/Member/).length).toBeLessThan(50);
  expect(screen.getAllByText(/Waiting|Active/)).toHaveLength(2);
});

describe('reaching the end loads one more page', () => {
  let client;
  let unanswered;

  function Members() {
    const query = useInfiniteQuery(
      {
        queryKey: ['members'],
        queryFn: ({pageParam}) =>
          new Promise(resolve => unanswered.push(() => resolve(pageParam))),
        initialPageParam: 0,
        getNextPageParam: page => page + 1,
      },
      client,
    );
    return list(query.data?.pages, query);
  }

  const STEPS = {
    answer: () => unanswered.splice(0).forEach(answer => answer()),
    end: () => fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached'),
    reread: () => void client.invalidateQueries(),
    redraw: () => screen.rerender(<Members />),
  };

  test.each([
    ['during a re-read', 'reread end'],
    [
      'after a re-read in which the screen was drawn',
      'reread redraw answer end',
    ],
    ['when a re-read cancels that page', 'end reread'],
    ['when the end is reported again while it loads', 'end end'],
  ])('%s', async (_when, steps) => {
    client = new QueryClient();
    unanswered = [];
    render(<Members />);
    for (const step of `answer ${steps} answer answer answer`.split(' ')) {
      await act(async () => STEPS[step]());
      await act(() => jest.advanceTimersByTimeAsync(1));
    }
    expect(screen.UNSAFE_getByType(FlatList).props.data).toEqual([0, 1]);
  });
});
