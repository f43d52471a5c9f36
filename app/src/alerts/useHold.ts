import { useEffect, useRef, useState } from 'react';

const HOLD_MS = 2000;
/** A trembling finger may lift for this long without ending the hold. */
const LIFT_MS = 300;

type Hold = { isHolding: boolean; onPressIn: () => void; onPressOut: () => void };

export function useHold(onHeld: () => void): Hold {
  const [isDown, setDown] = useState(false);
  const [isHolding, setHolding] = useState(false);
  const [isDue, setDue] = useState(false);
  const latest = useRef(onHeld);
  useEffect(() => {
    latest.current = onHeld;
  });
  useEffect(() => {
    if (!isHolding) return;
    const timer = setTimeout(() => setDue(true), HOLD_MS);
    return () => clearTimeout(timer);
  }, [isHolding]);
  useEffect(() => {
    if (!isHolding || (isDown && !isDue)) return;
    if (isDown) latest.current();
    const end = (): void => {
      setHolding(false);
      setDue(false);
    };
    const timer = setTimeout(end, isDown ? 0 : LIFT_MS);
    return () => clearTimeout(timer);
  }, [isDown, isHolding, isDue]);
  return {
    isHolding,
    onPressIn: () => {
      setDown(true);
      setHolding(true);
    },
    onPressOut: () => setDown(false),
  };
}
