import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {sizes} from '../../../styles/theme';
import {useLargeText} from '../../../styles/useLargeText';
import {IconButton} from '../../buttons/IconButton';
import {InitialsCircle} from '../../buttons/InitialsCircle';
import {Fill, Row} from '../../containers/Layout';
import {Small, Title} from '../../text/Text';

const Frame = styled.View`
  gap: 4px;
  padding: 12px ${sizes.gutter}px 16px;
`;

// The chevron's stroke, not its touch target, lines up with the title.
const BackRow = styled(Row)`
  margin-start: -17px;
`;

export interface PageHeaderProps {
  title?: string;
  description?: string;
  /** Shows the back chevron. */
  onBack?: () => void;
  /** Shows the initials circle, which opens Settings. */
  account?: boolean;
  /** At the end of the first row. */
  actions?: ReactNode;
  /** Beside the chevron. */
  progress?: ReactNode;
}

export function PageHeader({title, description, onBack, account, actions, progress}: PageHeaderProps): ReactElement {
  const {t} = useTranslation();
  const TopRow = onBack ? BackRow : Row;
  const heading = title ? <Title>{title}</Title> : null;
  const titleBelow = useLargeText() || Boolean(onBack ?? progress);
  return (
    <Frame>
      <TopRow $gap={8} style={{minHeight: sizes.target}}>
        {onBack && <IconButton icon="chevron-left" label={t('back')} onPress={onBack} />}
        <Fill>{titleBelow ? progress : heading}</Fill>
        {actions}
        {account && <InitialsCircle />}
      </TopRow>
      {titleBelow && heading}
      {description ? <Small tone="muted">{description}</Small> : null}
    </Frame>
  );
}
