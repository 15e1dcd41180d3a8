import { getLocationKey } from './locationKey';

it.each(['', ' ', '/'])(
  'distinguishes locations that are equal when joined by %j',
  separator => {
    expect(getLocationKey({ area: `A${separator}1`, section: '2' })).not.toBe(
      getLocationKey({ area: 'A', section: `1${separator}2` }),
    );
  },
);
