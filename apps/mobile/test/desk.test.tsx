import {cardFieldsSchema} from '@badge/contract';
import {fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {ClockField} from '../src/components/fields/ClockField';
import {SwitchRow} from '../src/components/fields/SwitchRow';
import {i18n} from '../src/localization/i18n';
import {fromTypedCard, toTypedCard} from '../src/utils/typedCard';

// Only Android's two native dialogs are replaced: the library's own JavaScript runs on both platforms.
const mockDialog = jest.fn();
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({open: (options: object) => mockDialog(options)}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({open: (options: object) => mockDialog(options)}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

const open = (mode: 'date' | 'time', value: string) => {
  const onChange = jest.fn();
  render(<ClockField mode={mode} label="When" value={value} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', {name: /^When/}));
  return onChange;
};

describe("the phone's date and time picker", () => {
  beforeAll(() => i18n.changeLanguage('en'));
  beforeEach(() => mockDialog.mockReset());

  it.each([
    {mode: 'date', value: '2027-01-06', opensOn: '2027-01-06T12:00Z', picked: '2027-03-14T12:00Z', result: '2027-03-14'},
    {mode: 'time', value: '18:34', opensOn: '2000-01-01T18:34Z', picked: '2000-01-01T02:30Z', result: '02:30'},
  ] as const)('shows and returns the digits of a $mode, in no zone of the device', async ({mode, value, opensOn, picked, result}) => {
    const answer = {timestamp: Date.parse(picked), utcOffset: 0};
    mockDialog.mockResolvedValue({action: `${mode}SetAction`, ...answer});
    const onChange = open(mode, value);

    if (Platform.OS === 'android') {
      expect(mockDialog).toHaveBeenCalledWith(expect.objectContaining({value: Date.parse(opensOn), timeZoneName: 'UTC'}));
    } else {
      const native = screen.UNSAFE_getByProps({date: Date.parse(opensOn), timeZoneName: 'UTC', mode});
      fireEvent(native, 'change', {nativeEvent: answer});
    }
    await waitFor(() => expect(onChange.mock.calls).toEqual([[result]]));
  });

  it('takes the time that iOS opens on, and nothing from a dialog that Android dismisses', async () => {
    mockDialog.mockResolvedValue({action: 'dismissedAction'});
    const onChange = open('time', '');
    await new Promise(resolve => setImmediate(resolve));
    expect(onChange.mock.calls).toEqual(Platform.OS === 'ios' ? [['09:00']] : []);
  });
});

it('offers a switch once, on a target that a thumb can hit', () => {
  const onChange = jest.fn();
  render(<SwitchRow title="Biometrics" value={false} onChange={onChange} />);
  const target = screen.getByRole('switch', {name: 'Biometrics', checked: false});
  expect(target).toHaveStyle({minHeight: 44, minWidth: 44});
  fireEvent.press(target);
  expect(onChange.mock.calls).toEqual([[true]]);
});

describe('card fields typed by a reviewer', () => {
  const card = {surname: 'OU', givenNames: 'SALMA', idNumber: 'ZZ123456', birthDate: '2003-04-09', idExpiry: '2031-05-06'};
  const read = (typed: object) => cardFieldsSchema.safeParse(fromTypedCard({...toTypedCard(card), ...typed})).data;

  it.each(['09.04.2003', '9/4/2003', '09,04,2003', ' 09 04 2003 ', '09042003', '2003-04-09', '٠٩/٠٤/٢٠٠٣'])('reads %s', birthDate =>
    expect(read({birthDate})).toEqual(card),
  );

  it.each(['31.02.2003', '04.25.2003', '09.04.03', '20030409', '04.2003', '0904', 'soon'])('refuses %s', birthDate =>
    expect(read({birthDate})).toBeUndefined(),
  );

  it('takes a year alone for a birth only, and a number as it is spaced', () => {
    expect(read({birthDate: '1961', idNumber: 'zz ١٢٣-456'})).toEqual({...card, birthDate: '1961'});
    expect(read({idExpiry: '2031'})).toBeUndefined();
  });
});
