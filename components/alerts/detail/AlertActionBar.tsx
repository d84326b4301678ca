import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Row } from '@/components/ui';
import { useStatusChange } from '@/hooks/alerts/useStatusChange';
import type { AlertView } from '@/lib/alerts/alert-view';
import { CloseAlertsDialog } from '../CloseAlertsDialog';
import { AnnotationSheet } from './AnnotationSheet';

export function AlertActionBar({ view: { alert, canAcknowledge, canClose } }: { view: AlertView }) {
  const changeStatus = useStatusChange();
  const [overlay, setOverlay] = useState<'annotation' | 'closure' | null>(null);
  const dismissOverlay = () => setOverlay(null);
  return (
    <>
      <Row isWrapping>
        {canAcknowledge && (
          <Button
            label="Acknowledge"
            icon="check-bold"
            variant="critical"
            size="large"
            onPress={() => changeStatus('acknowledge', [alert.id])}
            style={styles.primary}
          />
        )}
        {/* Annotate takes the position of Acknowledge, so that a double tap never reaches Close. */}
        <Row style={styles.secondary}>
          <Button
            label="Annotate"
            variant="secondary"
            size="large"
            onPress={() => setOverlay('annotation')}
            style={styles.secondary}
          />
          {canClose && (
            <Button
              label="Close"
              variant={alert.status === 'acknowledged' ? 'primary' : 'secondary'}
              size="large"
              onPress={() => setOverlay('closure')}
              style={styles.secondary}
            />
          )}
        </Row>
      </Row>
      <AnnotationSheet alertId={alert.id} isVisible={overlay === 'annotation'} onDismiss={dismissOverlay} />
      <CloseAlertsDialog alertIds={overlay === 'closure' ? [alert.id] : []} onDismiss={dismissOverlay} />
    </>
  );
}

const styles = StyleSheet.create({
  primary: { flexGrow: 100 },
  secondary: { flexGrow: 1 },
});
