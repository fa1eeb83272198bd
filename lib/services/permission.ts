/** After `denied`, asking again may or may not show the system's question. */
export type Permission = 'granted' | 'denied' | 'unasked';
