import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {colors} from '../../../styles/theme';
import {Gradient} from '../../assets/Gradient';
import {Row} from '../../containers/Layout';
import {PageHeader, type PageHeaderProps} from '../PageHeader';

const Segment = styled.View`
  flex: 1;
  height: 5px;
  border-radius: 3px;
  overflow: hidden;
  background-color: ${colors.divider};
`;

interface StepHeaderProps extends Omit<PageHeaderProps, 'progress'> {
  /** From 1. */
  step: number;
  steps: number;
}

export function StepHeader({step, steps, ...header}: StepHeaderProps): ReactElement {
  const {t} = useTranslation();
  const progress = (
    <Row $gap={6} accessible role="progressbar" aria-label={t('step_of', {step, steps})} aria-valuemin={0} aria-valuemax={steps} aria-valuenow={step}>
      {Array.from({length: steps}, (_, index) => (
        <Segment key={index}>{index < step && <Gradient />}</Segment>
      ))}
    </Row>
  );
  return <PageHeader {...header} progress={progress} />;
}
