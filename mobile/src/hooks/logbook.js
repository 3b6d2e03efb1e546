import { useQuery } from '@tanstack/react-query';
import { changeLogbook, disconnectLogbook, readLogbook, requestLogbookLink } from '../api/logbook';
import { openInBrowser } from '../services/browser';
import { useSave } from './useSave';

/** The logbook belongs to the account, whichever club is open. */
export const useLogbook = () => useQuery({ queryKey: ['logbook'], queryFn: ({ signal }) => readLogbook({ signal }) });

/** Opens Concept2's own page in the browser. The server announces the link once the member has approved it. */
export const useConnectLogbook = () =>
    useSave(async (_clubId, choices) => openInBrowser((await requestLogbookLink(choices)).url), ['logbook']);

export const useChangeLogbook = () => useSave((_clubId, choices) => changeLogbook(choices), ['logbook']);

export const useDisconnectLogbook = () => useSave(disconnectLogbook, ['logbook']);
