import { Asset } from 'expo-asset';
import { Image } from 'expo-image';
import { useImperativeHandle, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { create } from 'zustand';

import type { ViewfinderProps } from '@/adapters/types';

import { waitForDuration } from './delay';
import { getDeviceCondition } from './device-conditions';
import blockedBikeLane from '../scenes/blocked-bike-lane.jpg';
import brokenBench from '../scenes/broken-bench.jpg';
import fallenBranch from '../scenes/fallen-branch.jpg';
import graffiti from '../scenes/graffiti.jpg';
import mattress from '../scenes/mattress.jpg';
import pothole from '../scenes/pothole.jpg';

const SLOW_CAPTURE_MS = 8000;
const SCENES = [graffiti, mattress, pothole, fallenBranch, brokenBench, blockedBikeLane];

const useSceneIndex = create(() => 0);

function showNextScene(): void {
  useSceneIndex.setState((index) => (index + 1) % SCENES.length, true);
}

/** Shows a sample scene. A tap on it, or a photo of it, moves on to the next. */
export function SceneViewfinder({ ref, onReady, onError }: ViewfinderProps): ReactNode {
  const scene = SCENES[useSceneIndex()] ?? graffiti;

  useImperativeHandle(ref, () => ({
    async takePhoto(): Promise<string> {
      if (getDeviceCondition('camera') === 'slow') await waitForDuration(SLOW_CAPTURE_MS);
      showNextScene();
      return Asset.fromModule(scene).uri;
    },
  }));

  function handleLoad(): void {
    if (getDeviceCondition('camera') === 'error') onError(new Error('Simulated camera failure'));
    else onReady();
  }

  return (
    <Pressable
      role="button"
      aria-label="Next sample scene"
      style={StyleSheet.absoluteFill}
      onPress={showNextScene}
    >
      <Image
        accessibilityLabel=""
        source={scene}
        style={StyleSheet.absoluteFill}
        onLoad={handleLoad}
      />
    </Pressable>
  );
}
