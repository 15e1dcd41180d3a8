import { useState } from 'react';
import { act, render } from '@testing-library/react-native';

import { LocalizerContext } from '@app/i18n/LocalizerContext';

import { ScanRouter } from './ScanRouter';
import { useFocusClaim } from './useFocusClaim';

it('does not mount when a field gains the focus in the render that ends the delay', async () => {
  jest.useFakeTimers();
  // Only the hidden input reads a text, so a call means that it was rendered.
  const t = jest.fn();
  let setHasFocus;
  function Field() {
    const [hasFocus, setState] = useState(false);
    setHasFocus = setState;
    useFocusClaim(hasFocus);
    return null;
  }
  await render(
    <LocalizerContext value={{ t }}>
      <ScanRouter>
        <Field />
      </ScanRouter>
    </LocalizerContext>,
  );

  await act(() => {
    jest.runOnlyPendingTimers();
    setHasFocus(true);
  });

  expect(t).not.toHaveBeenCalled();
});
