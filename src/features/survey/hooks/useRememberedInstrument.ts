import type {Instrument, InstrumentId} from '@dewmark/domain';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useServices, useSession} from '../../../shared/hooks';

/** The instrument that this user last entered on this device, for use in their next survey. */
export function useRememberedInstrument(instrumentId: InstrumentId) {
  const {settings} = useSession();
  const {diagnostics} = useServices();
  const queryClient = useQueryClient();
  const settingKey = `instrument.${instrumentId}`;
  const queryKey = ['setting', settingKey];
  const {data} = useQuery({queryKey, queryFn: () => settings.getSetting<Instrument>(settingKey)});

  function rememberInstrument(instrument: Instrument): void {
    queryClient.setQueryData(queryKey, instrument);
    settings.saveSetting(settingKey, instrument).catch(diagnostics.reportError);
  }

  return {rememberedInstrument: data ?? null, rememberInstrument};
}
