import styled from 'styled-components/native';
import {sizes} from '../../../styles/theme';

export const Column = styled.View<{$gap?: number}>`
  gap: ${({$gap = 16}) => $gap}px;
`;

export const Row = styled.View<{$gap?: number}>`
  flex-direction: row;
  align-items: center;
  gap: ${({$gap = 12}) => $gap}px;
`;

/** Turns a `Row` into a column, where large text needs the whole width. */
export const STACKED = {flexDirection: 'column', alignItems: 'stretch'} as const;

/** Takes the room that is left in a row or a column. */
export const Fill = styled.View`
  flex: 1;
  min-width: 0;
`;

/** The same, for words in a row that may be `STACKED`, where they keep their own height. */
export const Flexible = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
`;

/** The page's side padding, for content in a screen whose rows run from edge to edge. */
export const Gutter = styled(Column)`
  padding: 0 ${sizes.gutter}px;
`;

/** Centres its content in the height that is left. */
export const Middle = styled(Column)`
  flex-grow: 1;
  justify-content: center;
`;
