import { router } from 'expo-router';

export function openNewCatch(): void {
  router.push('/catch/new');
}

export function openCatch(id: string): void {
  router.push({ pathname: '/catch/[id]', params: { id } });
}

export function openSpecies(id: string): void {
  router.push({ pathname: '/species/[id]', params: { id } });
}

export function openBadges(): void {
  router.push('/badges');
}
