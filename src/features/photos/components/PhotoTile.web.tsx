import type { PhotoTileProps } from "./PhotoTile.types";

/** On the web a Pressable around an Image holds some 30 KB of heap, and a list can show hundreds. */
export function PhotoTile({ name, uri, badge, onPress }: PhotoTileProps) {
  return (
    <button
      aria-label={name}
      onClick={onPress}
      className="flex flex-col items-stretch overflow-hidden rounded-lg border border-gray-300 bg-gray-200 font-system active:opacity-70"
    >
      <span className="relative h-[72px] min-w-[72px]">
        {uri && (
          <img
            src={uri}
            alt=""
            loading="lazy"
            className="absolute inset-0 size-full object-cover"
          />
        )}
      </span>
      {badge && (
        <span className={`px-1 py-0.5 text-xs font-semibold ${badge.pill} ${badge.text}`}>
          {badge.label}
        </span>
      )}
    </button>
  );
}
