import { useEffect, useState } from 'react';
import { Button, StyleSheet, Text, View } from 'react-native';
import { App } from '@/app/App';
import { createDevServices, type DevServices } from './create-dev-services';
import { fetchStackStatus } from './dev-console-client';
import { createDevControls } from './dev-controls';
import { startPushRelay } from './push-relay';

async function connectToStack(): Promise<DevServices> {
  const services = await createDevServices(await fetchStackStatus());
  globalThis.devControls = createDevControls(services);
  startPushRelay(services.push);
  return services;
}

/** Module state, because Fast Refresh runs effects again and Firebase connects only once. */
let connection: Promise<DevServices> | null = null;

/** Asks the dev console for the stack's addresses, then renders the app with fakes for the outside services. */
export function DevApp() {
  const [services, setServices] = useState<DevServices | null>(null);
  const [error, setError] = useState<string | null>(null);

  useEffect(() => {
    if (error !== null) return;
    connection ??= connectToStack();
    connection.then(setServices, (cause: unknown) => {
      connection = null;
      setError(String(cause));
    });
  }, [error]);

  if (services) return <App services={services} />;
  if (error === null) return null;
  return (
    <View style={styles.failure}>
      <Text>The dev stack is unreachable. Start it with `npm run dev`, and add `-- --lan` for a physical phone.</Text>
      <Text>{error}</Text>
      <Button title="Retry" onPress={() => setError(null)} />
    </View>
  );
}

const styles = StyleSheet.create({ failure: { flex: 1, justifyContent: 'center', gap: 16, padding: 24 } });
