import type { WebSocket } from '@fastify/websocket';
import { type ServerMessage, SOCKET_UNAUTHORIZED } from '@fernleaf/contract';

import type { SignIn } from '../auth/sign-ins';

import type { Notice } from './notices';

/** The signed-in sockets on this server. */
export interface Audience {
  admit(socket: WebSocket, signIn: SignIn): void;
  deliver(notice: Notice): void;
  signIns(): SignIn[];
}

type Member = SignIn & { socket: WebSocket };

export function send(socket: WebSocket, message: ServerMessage): void {
  socket.send(JSON.stringify(message));
}

export function createAudience(): Audience {
  const byStudent = new Map<string, Member[]>();
  const membersOf = (studentId: string): Member[] => byStudent.get(studentId) ?? [];
  const everyone = (): Member[] => [...byStudent.values()].flat();

  return {
    signIns: everyone,

    admit(socket, signIn) {
      const { studentId } = signIn;
      byStudent.set(studentId, [...membersOf(studentId), { ...signIn, socket }]);
      socket.once('close', () => {
        const others = membersOf(studentId).filter(member => member.socket !== socket);
        if (others.length > 0) byStudent.set(studentId, others);
        else byStudent.delete(studentId);
      });
    },

    deliver(notice) {
      const members = notice.to === 'everyone' ? everyone() : membersOf(notice.studentId);
      for (const { socket, signInId } of members) {
        if (notice.to !== 'ended-sign-in') send(socket, notice.event);
        else if (notice.signInId === signInId) socket.close(SOCKET_UNAUTHORIZED, 'Signed out');
      }
    },
  };
}
