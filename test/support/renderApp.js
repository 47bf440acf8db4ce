import { render } from '@testing-library/react-native';
import App from '../../App';
import FakeDateTimePicker from '../fakes/FakeDateTimePicker';
import { createMemoryFileTransfer } from '../fakes/memoryFileTransfer';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { createIdGenerator, CURRENT_TIME } from './builders';
import { waitUntilIdle } from './userActions';

/** Renders the whole app on `appData`, or as a fresh install, and resolves its services. */
export async function renderApp(appData, serviceOverrides) {
  const services = {
    storage: createMemoryStorage(appData),
    fileTransfer: createMemoryFileTransfer(),
    DateTimePicker: FakeDateTimePicker,
    getCurrentTime: () => CURRENT_TIME,
    generateId: createIdGenerator(),
    ...serviceOverrides,
  };
  render(<App services={services} />);
  await waitUntilIdle();
  return services;
}
