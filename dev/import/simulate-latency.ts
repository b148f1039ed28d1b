const DEFAULT_LATENCY_MS = 700;

export function simulateLatency(latencyMs = DEFAULT_LATENCY_MS): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, latencyMs));
}
