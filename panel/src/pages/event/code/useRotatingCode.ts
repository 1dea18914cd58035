import {
  type RotationState,
  startCodeRotation,
} from '@damla/common/checkin/codeRotation';
import { useEffect, useState } from 'react';
import { createCheckinTokenBatch } from '../../../api/generated';

export function useRotatingCode(eventId: string): RotationState {
  const [rotation, setRotation] = useState<RotationState>({
    payload: null,
    error: null,
  });

  useEffect(() => {
    const path = { event_id: eventId };
    return startCodeRotation({
      fetchPayloads: async () =>
        (await createCheckinTokenBatch({ path })).data.payloads,
      onChange: setRotation,
    });
  }, [eventId]);

  return rotation;
}
