import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { ACCORD, buildMove, buildMovePlan } from '@tiedown/dev/builders';
import { createCarrier, pressButton } from '@tiedown/dev/testing/app';
import { renderComponent } from '@tiedown/dev/testing/app/renderComponent';
import { ScrollView } from 'react-native';

import { Screen } from '@/components/Screen';
import { useRoutePreview } from '@/hooks/useRoutePreview';

import { RouteMap } from '.';

const OFFLINE = { networkState: 'offline' };
const AIRCRAFT = { ...ACCORD, identifier: 'N172SP', idKind: 'tail', class: 'aircraft' };

let carrier;

beforeAll(async () => {
  carrier = await createCarrier();
});

function renderForDispatcher(element, options = {}) {
  return renderComponent(element, carrier.dispatcher, options);
}

function listCommands({ services }, type) {
  return services.webViewMessages
    .map((text) => JSON.parse(text))
    .filter((command) => command.type === type);
}

function postMapEvent(event) {
  return fireEventAsync(screen.getByTestId('web-view'), 'message', JSON.stringify(event));
}

test('sends the stops again when the page has reloaded', async () => {
  const phone = await renderForDispatcher(<RouteMap move={buildMove()} />, OFFLINE);

  await postMapEvent({ type: 'ready' });

  const stops = [
    { number: 1, title: 'Dallas' },
    { number: 2, title: 'Atlanta' },
  ];
  expect(listCommands(phone, 'set_stops')).toMatchObject([{ stops }, { stops }]);
});

test('labels no route on a move with one stop left', async () => {
  const move = buildMove();

  await renderForDispatcher(<RouteMap move={{ ...move, stops: [move.stops[0]] }} />, OFFLINE);

  expect(screen.queryByText('Estimated')).toBeNull();
});

test('is in a scroll view without the overscroll effect that crashes Android 12', async () => {
  await renderForDispatcher(
    <Screen>
      <RouteMap move={buildMove()} />
    </Screen>,
    OFFLINE,
  );

  expect(screen.UNSAFE_getByType(ScrollView).props.overScrollMode).toBe('never');
});

test('answers a street tile request that fails, so that the page does not wait', async () => {
  const phone = await renderForDispatcher(<RouteMap move={buildMove()} />, OFFLINE);

  await postMapEvent({
    type: 'street_tile_request',
    requestId: 7,
    address: { z: 12, x: 1, y: 2 },
  });

  await waitFor(() => {
    expect(listCommands(phone, 'street_tile')).toMatchObject([{ requestId: 7, base64: null }]);
  });
});

test('loads again on Retry after a failure', async () => {
  await renderForDispatcher(<RouteMap move={buildMove()} />, OFFLINE);
  await fireEventAsync(screen.getByTestId('web-view'), 'error');

  await pressButton('Retry');

  expect(screen.getByLabelText('Map of the route from Dallas to Atlanta')).toBeOnTheScreen();
});

describe('the route preview', () => {
  function PlanMap({ plan }) {
    return <RouteMap move={useRoutePreview(plan).preview} />;
  }

  test('labels a route on the default network as approximate', async () => {
    await renderForDispatcher(<PlanMap plan={buildMovePlan()} />);

    expect(await screen.findByText('Approximate route')).toBeOnTheScreen();
  });

  test('is a dashed estimate offline', async () => {
    const phone = await renderForDispatcher(<PlanMap plan={buildMovePlan()} />, OFFLINE);

    expect(await screen.findByText('Estimated')).toBeOnTheScreen();
    expect(listCommands(phone, 'set_lines')).toMatchObject([{ route: { isDashed: true } }]);
  });

  test('requests no road route for an aircraft', async () => {
    const phone = await renderForDispatcher(
      <PlanMap plan={buildMovePlan({ vehicles: [AIRCRAFT] })} />,
    );

    expect(await screen.findByText('Straight line')).toBeOnTheScreen();
    expect(phone.services.requests).not.toContain('POST /geo/route');
  });
});
