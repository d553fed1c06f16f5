import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { bundledBank } from '../generated/bank/bundledBank';
import { browserServices } from './browserServices';
import { showApp } from './showApp';

async function main(): Promise<void> {
  if (!new URLSearchParams(location.search).has('sample'))
    return showApp(browserServices(bundledBank));

  const services = browserServices(
    bundledBank,
    createAsyncStorage('ohmstretch-sample'),
  );
  const { attempts } = await services.repository.listAttempts();
  if (attempts.length === 0) {
    const { playHistory } = await import('./playHistory');
    await playHistory(services, { answers: 4000, days: 90 });
  }
  showApp(services);
}

main();
