import type {ReactElement, ReactNode} from 'react';
import styled from 'styled-components/native';
import {Column, Gutter} from '../../components/containers/Layout';
import {SectionTitle} from '../../components/text/SectionTitle';
import {Small} from '../../components/text/Text';

const Frame = styled.View`
  padding-bottom: 8px;
`;

interface SectionProps {
  title: string;
  hint: string;
  rows: ReactElement[];
  /** Under the rows. */
  children: ReactNode;
}

export function Section({title, hint, rows, children}: SectionProps): ReactElement {
  return (
    <Frame>
      <SectionTitle>{title}</SectionTitle>
      <Column $gap={12}>
        <Gutter>
          <Small tone="muted">{hint}</Small>
        </Gutter>
        {rows.length > 0 && <Column $gap={0}>{rows}</Column>}
        <Gutter $gap={10}>{children}</Gutter>
      </Column>
    </Frame>
  );
}
