import { ScrollView } from 'react-native';
import { render } from '@testing-library/react-native';

import { englishLocalizer } from '@shelftally/data/i18n/englishLocalizer';

import { LocalizerContext } from '@app/i18n/LocalizerContext';

import { pressButton } from '../../../test/screenHelpers';
import { ModalLayout } from './ModalLayout';

it('scrolls to the top when the confirming action runs', async () => {
  jest.useFakeTimers();
  const onPress = jest.fn();
  await render(
    <LocalizerContext value={englishLocalizer}>
      <ModalLayout title="Edit" confirmAction={{ label: 'Save', onPress }} />
    </LocalizerContext>,
  );
  await pressButton('Save');
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
    y: 0,
    animated: false,
  });
});
