import type {ReviewCase} from '@badge/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/messages/Banner';
import {FactPanel} from '../../components/views/FactPanel';

/** Why the case is here: what the check found, and what the holder said. */
export function Findings({reviewCase: {reasons, request}}: {reviewCase: ReviewCase}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {reasons.length > 0 && <Banner tone="warning" title={t('case_why')} text={reasons.map(reason => t(`finding_${reason}`)).join('\n')} />}
      {request && (
        <FactPanel
          facts={[
            {label: t('case_request'), value: t(`person_because_${request.cause}`)},
            {label: t('appointment_note'), value: request.note},
          ]}
        />
      )}
    </>
  );
}
