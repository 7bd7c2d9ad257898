export { CreateStore as default } from '@/components/account/create-store';
