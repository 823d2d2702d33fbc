import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../context/RuntimeContext';
import {
  compensateClockChange,
  createTimer,
  getTickDelayMs,
  getTimerProgress,
  pauseTimer,
} from '../../domain/timer';

const tickTimer = (timer) => timer;
const interruptTimer = (timer, nowMs) => pauseTimer(timer, nowMs, 'interruption');

/**
 * Runs a timer for `plan`, and renders once per displayed second.
 * `applyTransition` takes a `(timer, nowMs) => timer` function from domain/timer.js.
 */
export function useTimer(plan) {
  const { device, timerAudio } = useServices();
  const [snapshot, setSnapshot] = useState(() => {
    const nowMs = Date.now();
    return { timer: createTimer(plan, nowMs), nowMs };
  });
  const { timer } = snapshot;
  const progress = getTimerProgress(timer, snapshot.nowMs);
  const isRunning = !timer.pauseReason && progress.phase !== 'ended';

  const applyTransition = useCallback((transition) => {
    const nowMs = Date.now();
    setSnapshot((previous) => ({
      timer: transition(compensateClockChange(previous.timer, previous.nowMs, nowMs), nowMs),
      nowMs,
    }));
  }, []);

  useEffect(() => {
    if (!isRunning) return undefined;
    const tickAtMs = snapshot.nowMs + getTickDelayMs(snapshot.timer, snapshot.nowMs);
    const timeout = setTimeout(() => applyTransition(tickTimer), tickAtMs - Date.now());
    return () => clearTimeout(timeout);
  }, [applyTransition, isRunning, snapshot]);

  useEffect(
    () => device.addForegroundListener(() => applyTransition(tickTimer)),
    [applyTransition, device],
  );

  useEffect(
    () => timerAudio.addInterruptionListener(() => applyTransition(interruptTimer)),
    [applyTransition, timerAudio],
  );

  useEffect(() => {
    if (!isRunning) return undefined;
    device.setScreenAwake(true);
    const stopAudioSession = timerAudio.startSession();
    return () => {
      device.setScreenAwake(false);
      stopAudioSession();
    };
  }, [device, isRunning, timerAudio]);

  return { timer, progress, applyTransition };
}
