import { pairDevice } from '../membershipThunks';

/** Pairs an unlocked store with its fake crew client. */
export function pairStore(store) {
  return store.dispatch(
    pairDevice({ host: 'localhost', port: 8450, pin: '004217', name: 'Ana' }),
  );
}
