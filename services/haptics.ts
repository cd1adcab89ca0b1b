export interface HapticsService {
  notifySuccess(): void
  notifyWarning(): void
}
