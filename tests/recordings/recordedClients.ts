import { readRecording } from '../../dev/recordings';
import { createProviderClients } from '../support/providerClients';

/** The production clients, with every request answered by the recording at `relativePath`. */
export function createRecordedClients(relativePath, responseInit = {}) {
  const clients = createProviderClients();
  clients.replyWith(readRecording(relativePath), responseInit);
  return clients;
}
