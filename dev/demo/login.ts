export const DEMO_CREDENTIALS = { email: 'demo@ankura.example', password: 'grow-bags-2027' };
