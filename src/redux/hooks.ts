import { useDispatch, useSelector } from 'react-redux';
import type { AppState, StoreDispatch } from './store';

export const useAppDispatch = useDispatch.withTypes<StoreDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();
