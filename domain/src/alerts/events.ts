export type AlertEvent = { type: 'alert' | 'alertAck' | 'doseMissed'; alertId: string };
