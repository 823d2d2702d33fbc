import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HealthConnection } from './HealthConnection';
import { useOpenHealthAction } from './useOpenHealthAction';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { needsHealthSample } from '../../domain/healthQueue';
import { selectIsHealthSyncActive } from '../../store/selectors';
import { ListGroup } from '../common/ListGroup';
import { Notice } from '../common/Notice';
import { SwitchRow } from '../common/SwitchRow';

function selectWaitingCount({ sessions, healthQueue }) {
  return sessions.filter(needsHealthSample).length + healthQueue.length;
}

export function HealthSyncSection() {
  const { t } = useTranslation();
  const { enableHealthSync, updatePreferences } = useActions();
  const openHealthAction = useOpenHealthAction();
  const isSyncActive = useAppStore(selectIsHealthSyncActive);
  const waitingCount = useAppStore(selectWaitingCount);
  const activeStatus = waitingCount > 0 ? 'waiting' : 'synced';
  const isDenied = useAppStore((state) => state.healthAccess.isDenied);
  const [requestStatus, setRequestStatus] = useState(null);
  const isRequesting = requestStatus === 'pending';

  async function handleChange(isOn) {
    if (isOn) {
      setRequestStatus('pending');
      setRequestStatus(await enableHealthSync());
    } else {
      updatePreferences({ healthSyncEnabled: false });
    }
  }

  return (
    <>
      <HealthConnection status={isSyncActive ? activeStatus : 'off'} waitingCount={waitingCount} />
      <ListGroup>
        <SwitchRow
          icon="sync"
          title={t('health.sync.title')}
          subtitle={t('health.sync.subtitle')}
          isOn={isSyncActive || isRequesting}
          isDisabled={isRequesting}
          onChange={handleChange}
        />
      </ListGroup>
      {requestStatus === 'failed' ? (
        <Notice tone="danger" message={t('health.sync.failed')} />
      ) : (
        isDenied && (
          <Notice tone="danger" message={t('health.sync.denied')} action={openHealthAction} />
        )
      )}
    </>
  );
}
