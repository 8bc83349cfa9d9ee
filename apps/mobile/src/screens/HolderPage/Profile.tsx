import type {Holder} from '@badge/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Portrait} from '../../components/assets/Portrait';
import {Column, Flexible, Gutter, Row, STACKED} from '../../components/containers/Layout';
import {StandingPill} from '../../components/indicators/StatusPill';
import {Heading, Small} from '../../components/text/Text';
import {FactPanel} from '../../components/views/FactPanel';
import {useDocumentPicture} from '../../hooks/useDocumentPicture';
import {formatDate} from '../../localization/format';
import {useLargeText} from '../../styles/useLargeText';
import {Sanctions} from './Sanctions';

export function Profile({holder}: {holder: Holder}): ReactElement {
  const {t} = useTranslation();
  const portrait = useDocumentPicture(holder.portraitId).data;
  const large = useLargeText();
  return (
    <Gutter>
      <Row $gap={16} style={large && STACKED}>
        <Portrait uri={portrait} label={t('portrait')} size={96} />
        <Flexible>
          <Column $gap={4}>
            <Heading>{holder.name ?? holder.email}</Heading>
            <Small tone="muted">{t(`role_${holder.role}`)}</Small>
            <StandingPill standing={holder.status} />
          </Column>
        </Flexible>
      </Row>
      <FactPanel
        facts={[
          {label: t('desk_reason'), value: holder.suspendReason},
          {label: t('email'), value: holder.email},
          {label: t('id_number'), value: holder.idNumber},
          {label: t('holder_identity'), value: t(`kyc_${holder.kycStatus}`)},
          {label: t('valid_until'), value: formatDate(holder.validUntil)},
        ]}
      />
      <Sanctions holder={holder} />
    </Gutter>
  );
}
