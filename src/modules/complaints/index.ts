export { createDecisionWrite, watchComplaints } from './complaints';
export * from './complaintText';
export * from './hooks';
export * from './useComplaintForm';
