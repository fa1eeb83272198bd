import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import type { Form } from '@/hooks/forms/useForm';
import { goBack } from '@/hooks/navigation/go';
import { useServices } from '@/hooks/phone/useServices';
import { useRepository } from '@/hooks/records/useRepository';
import type { PinnedCollection } from '@/lib/actions/pins';
import { PIN_FAILURES, type NamedPin, type PinFailure, type PinResult } from '@/lib/map/pinWords';
import type { Coordinates } from '@/lib/records/types';
import { addedIds, type Receipt } from '@/lib/storage/repository';

import { useLatePin } from './useLatePin';
import { useLocationAccess } from './useLocationAccess';

type PinForm = Pick<Form<{ lat: string; lng: string }>, 'ownerId' | 'values' | 'set' | 'submit'>;

interface Search {
  of: 'position' | 'address';
  where: string;
  result: Promise<PinResult>;
}

export interface PinField {
  collection: PinnedCollection;
  pin: Coordinates | undefined;
  /** What the latest search to succeed found. */
  found: NamedPin | undefined;
  isLooking: boolean;
  failure: PinFailure | undefined;
  isLocationDenied: boolean;
  locate: () => void;
  lookUp: (addressText: string) => void;
  /** For when the address changes, and its answer would be for the wrong house. */
  dropLookup: () => void;
  /** Sets or removes the pin directly, and abandons any search. */
  place: (pin: Coordinates | undefined) => void;
  /** The form's `submit`, except that a pin still being looked for is stored when it comes. */
  submit: PinForm['submit'];
}

/** The pin of a form for a house or a return visit, and the ways of finding one. */
export function usePinField(form: PinForm, collection: PinnedCollection): PinField {
  const { location, lookup, announce } = useServices();
  const { records } = useRepository();
  const access = useLocationAccess();
  const storeLatePin = useLatePin();
  const [search, setSearch] = useState<Search>();
  const [failure, setFailure] = useState<PinFailure>();
  const [found, setFound] = useState<NamedPin>();
  const { lat, lng } = form.values;
  const pin = useMemo(() => (lat && lng ? { lat: Number(lat), lng: Number(lng) } : undefined), [lat, lng]);

  const follow = (next: Search | undefined): void => {
    setSearch(next);
    setFailure(undefined);
  };

  const place: PinField['place'] = (pin) => {
    follow(undefined);
    form.set({ lat: String(pin?.lat ?? ''), lng: String(pin?.lng ?? '') });
  };

  const take = useEffectEvent((result: PinResult, where: string) => {
    if (typeof result !== 'string') {
      place(result);
      setFound({ ...result, where });
      return announce(`Pinned ${where}`);
    }
    setSearch(undefined);
    setFailure(result);
    if (result === 'denied') access.noteRefusal();
    announce(PIN_FAILURES[result]);
  });

  useEffect(() => {
    // A slow answer must not replace a later choice, or reach a form that has closed.
    let isAwaited = true;
    void search?.result.then((result) => isAwaited && take(result, search.where));
    return () => {
      isAwaited = false;
    };
  }, [search]);

  const findAddress = async (addressText: string): Promise<PinResult> => {
    const pin = await lookup(addressText);
    if (pin || !location.isNeededForLookup) return pin ?? 'not_found';
    return (await location.permission().catch(() => 'granted')) === 'granted' ? 'not_found' : 'denied';
  };

  const submit: PinField['submit'] = (prepare) =>
    form.submit(async () => {
      const submission = await prepare();
      if (!submission || !search) return submission;
      const after = (receipt: Receipt): void => {
        const saved =
          records.get(collection, form.ownerId) ??
          records.get(collection, addedIds(receipt, collection)[0] ?? '');
        if (saved) void search.result.then((result) => storeLatePin(saved, result));
        (submission.after ?? goBack)(receipt);
      };
      return { ...submission, after };
    });

  return {
    collection,
    pin,
    found,
    isLooking: search !== undefined,
    failure,
    isLocationDenied: access.isDenied,
    place,
    submit,
    locate: () => follow({ of: 'position', where: 'where you are', result: location.currentPosition() }),
    lookUp: (text) => follow({ of: 'address', where: `at ${text}`, result: findAddress(text) }),
    dropLookup: () => {
      if (search?.of === 'address' || failure === 'not_found') follow(undefined);
    },
  };
}
