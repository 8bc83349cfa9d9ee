import styled from 'styled-components/native';
import {sizes} from '../../../styles/theme';
import {Heading} from '../Text';

/** Stands over rows or a panel that run from edge to edge. */
export const SectionTitle = styled(Heading).attrs({role: 'heading'})`
  padding: 20px ${sizes.gutter}px 8px;
`;
