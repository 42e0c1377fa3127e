import type { OperationName } from '@/api/generated/operations.gen';
import type { SocketFactory, SocketListeners } from '@/api/realtime/connectRealtime';
import type { Topic } from '@/api/topics';
import type { NetworkService } from '@/device/DeviceServices';
import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { createHandlers } from './createHandlers';
import {
  createRefusalError,
  createResponse,
  createSuccessResponse,
  type ParsedRequest,
  parseRequest,
} from './http';
import { applyPinRole, isForbiddenUnderPin } from './pinAccess';
import { createFakeState, getCaller } from './state';
import { type FakeRequest, type Fault, type Handler, Refusal } from './types';

export const FAKE_API_URL = 'https://api.shiftbell.test';

function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** The API in memory, behind an axios adapter, with a network and a socket to match. */
export class FakeApi {
  readonly state = createFakeState();
  /** When true, sockets stay open and answer nothing, like a dropped connection. */
  isSocketSilent = false;
  private readonly handlers = createHandlers(this.state);
  private readonly requests: ParsedRequest[] = [];
  private readonly faultsByOperation = new Map<OperationName, { fault: Fault; count: number }[]>();
  private readonly sockets = new Set<SocketListeners>();
  private readonly networkListeners = new Set<(isOnline: boolean) => void>();
  private isOnline = true;

  /** Replaces the handler of `operation`. */
  setHandler<TName extends OperationName>(operation: TName, handler: Handler<TName>): void {
    Object.assign(this.handlers, { [operation]: handler });
  }

  /** Applies `fault` to the next `count` requests for `operation`, after any earlier faults. */
  injectFault(operation: OperationName, fault: Fault, count = 1): void {
    const faults = this.faultsByOperation.get(operation) ?? [];
    this.faultsByOperation.set(operation, [...faults, { fault, count }]);
  }

  /** Returns every request made for `operation`, including those that met a fault. */
  getRequests<TName extends OperationName>(operation: TName) {
    const requests: unknown = this.requests.filter((request) => request.operation === operation);
    return requests as Omit<FakeRequest<TName>, 'member'>[];
  }

  /** Returns the operation of each request that was sent under a kiosk PIN and is closed to one. */
  listOperationsForbiddenUnderPin(): OperationName[] {
    return this.requests.filter(isForbiddenUnderPin).map(({ operation }) => operation);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.networkListeners.forEach((listener) => listener(isOnline));
  }

  publishEvent(topic: Topic): void {
    this.sockets.forEach(({ onMessage }) => onMessage(JSON.stringify({ topic })));
  }

  closeSockets(code: number): void {
    [...this.sockets].forEach(({ onClose }) => onClose(code));
  }

  readonly network: NetworkService = {
    subscribe: (listener) => {
      this.networkListeners.add(listener);
      listener(this.isOnline);
      return () => this.networkListeners.delete(listener);
    },
  };

  readonly createSocket: SocketFactory = (_url, listeners) => {
    this.sockets.add(listeners);
    void Promise.resolve().then(listeners.onOpen);
    return {
      send: (data) => {
        const topic = String(data).includes('token') ? 'ready' : 'pong';
        if (!this.isSocketSilent) listeners.onMessage(JSON.stringify({ topic }));
      },
      close: () => this.sockets.delete(listeners),
    };
  };

  readonly httpAdapter: AxiosAdapter = async (config) => {
    const request = parseRequest(config);
    this.requests.push(request);
    try {
      return await this.answerRequest(config, request);
    } catch (error) {
      if (error instanceof Refusal) throw createRefusalError(config, error);
      if (!(error instanceof AxiosError))
        console.error(`Handler ${request.operation} failed.`, error);
      throw error;
    }
  };

  private takeFault(operation: OperationName): Fault | undefined {
    const injection = this.faultsByOperation.get(operation)?.find(({ count }) => count > 0);
    if (injection) injection.count -= 1;
    return injection?.fault;
  }

  private async answerRequest(config: InternalAxiosRequestConfig, request: ParsedRequest) {
    const fault = this.takeFault(request.operation);
    switch (fault?.kind) {
      case 'fail':
        throw new Refusal(
          'INTERNAL_ERROR',
          'Something went wrong on our side.',
          fault.status ?? 500,
        );
      case 'refuse':
        throw new Refusal(fault.code, fault.message, fault.status, fault.fieldErrors);
      case 'timeout':
        throw new AxiosError('Timeout exceeded', AxiosError.ETIMEDOUT, config);
      case 'wifiLoginPage':
        return createResponse(config, 200, '<h1>Guest Wi-Fi</h1>', { 'content-type': 'text/html' });
      case 'loseReply':
        this.runHandler(request);
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      case 'delayReply': {
        const response = createSuccessResponse(config, this.runHandler(request));
        await waitForDuration(fault.durationMs);
        return response;
      }
      case 'delay':
        await waitForDuration(fault.durationMs);
    }
    return createSuccessResponse(config, this.runHandler(request));
  }

  private runHandler(request: ParsedRequest): unknown {
    if (isForbiddenUnderPin(request)) {
      throw new Refusal('FORBIDDEN', "You don't have permission to do that. Ask a manager.", 403);
    }
    const { state } = this;
    const handlers = this.handlers as Partial<Record<OperationName, (request: object) => unknown>>;
    const handler = handlers[request.operation];
    if (!handler) throw new Refusal('NOT_FOUND', `No fake handler for ${request.operation}.`, 404);
    // Babel's object spread would evaluate a getter in the same literal, and refuse public routes.
    const getMember = () => applyPinRole(request, getCaller(state, request.headers));
    return handler(Object.defineProperty({ ...request }, 'member', { get: getMember }));
  }
}
