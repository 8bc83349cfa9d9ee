import {act, render, screen, within} from '@testing-library/react-native';
import {useState} from 'react';
import {Dimensions, ScrollView, Text} from 'react-native';
import {Screen} from '../src/components/containers/Screen';
import {Sheet} from '../src/components/containers/Sheet';
import {Body, Title} from '../src/components/text/Text';

jest.mock('../src/components/assets/Icon', () => ({Icon: () => null}));

const setTextScale = (fontScale: number) => act(() => Dimensions.set({window: {width: 320, height: 568, scale: 2, fontScale}}));
const scrolls = (text: string) => within(screen.UNSAFE_getAllByType(ScrollView)[0]).queryByText(text) !== null;

beforeEach(() => setTextScale(1));

test('a footer is pinned until the text is large, and then scrolls with no limit on its size', () => {
  render(<Screen header={<Title>Title</Title>} footer={<Body>Continue</Body>} />);
  expect(scrolls('Continue')).toBe(false);
  setTextScale(2);
  expect(scrolls('Continue')).toBe(true);
  expect(screen.getByText('Continue').props.maxFontSizeMultiplier).toBeUndefined();
  expect(screen.getByText('Title').props.maxFontSizeMultiplier).toBe(1.5);
});

test("a footer's open sheet keeps what it holds when the text grows", () => {
  let notes = 0;
  const Note = () => <Text>{useState(() => `note ${++notes}`)[0]}</Text>;
  const footer = (
    <Sheet visible title="Ask" onClose={() => undefined}>
      <Note />
    </Sheet>
  );
  render(<Screen footer={footer} />);
  setTextScale(2);
  expect(screen.getByText('note 1')).toBeTruthy();
});
