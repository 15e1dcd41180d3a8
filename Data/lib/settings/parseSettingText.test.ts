import { parseSettingText } from './parseSettingText';

describe('parseSettingText', () => {
  it.each(['50', ' 50 ', '050', '５０'])(
    'reads "%s" as the number 50',
    text => {
      expect(parseSettingText('maxQty', text).changes).toEqual({ maxQty: 50 });
    },
  );

  it.each(['', '-1', '1.5', '1.000', '1e3', '0x10', 'ten'])(
    'reads "%s" as NaN',
    text => {
      expect(parseSettingText('minQty', text).changes).toEqual({ minQty: NaN });
    },
  );

  it.each(['wifiHost', 'wifiPort'])('clears a blank %s', name => {
    expect(parseSettingText(name, ' ').changes).toEqual({ [name]: null });
  });

  it('sets the host and the port from a pasted address', () => {
    expect(
      parseSettingText('wifiHost', ' http://localhost:9000\n').changes,
    ).toEqual({ wifiHost: 'localhost', wifiPort: 9000 });
  });

  it('leaves the port unchanged when the address has none', () => {
    expect(parseSettingText('wifiHost', 'localhost').changes).toStrictEqual({
      wifiHost: 'localhost',
    });
  });
});
