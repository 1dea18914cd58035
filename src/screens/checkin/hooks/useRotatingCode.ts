import {
  type RotationState,
  startCodeRotation,
} from '@damla/common/checkin/codeRotation';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { createCheckinTokenBatch } from '../../../api/generated';

async function fetchPayloads(eventId: string): Promise<string[]> {
  const { data } = await createCheckinTokenBatch({
    path: { event_id: eventId },
  });
  return data.payloads;
}

export function useRotatingCode(eventId: string): RotationState {
  const [state, setState] = useState<RotationState>({
    payload: null,
    error: null,
  });
  useFocusEffect(
    useCallback(
      () =>
        startCodeRotation({
          fetchPayloads: () => fetchPayloads(eventId),
          onChange: setState,
        }),
      [eventId],
    ),
  );
  return state;
}
